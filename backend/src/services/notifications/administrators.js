import { notify } from './notify.js';

export async function notifyAdministrators(tx, notice) {
  const rows = await tx.selectFrom('userRoles').select('userId').where('role', '=', 'admin').execute();
  await notify(
    tx,
    rows.map(({ userId }) => userId),
    notice,
  );
}
