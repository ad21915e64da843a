import { appointments } from './appointments.js';

export async function exportData({ db }, user) {
  return {
    officerAppointments: await appointments(db.read).where('officerGrants.userId', '=', user.id).execute(),
  };
}
