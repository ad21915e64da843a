export const mediaAccess = {
  // A party's symbol has no profile, and is always public.
  async profile({ db }, user, media) {
    const profile = await db.read
      .selectFrom('profiles')
      .select('hiddenAt')
      .where('id', '=', media.subjectId)
      .executeTakeFirst();
    return !profile?.hiddenAt || user?.roles.includes('admin');
  },
};
