export const KIND_ICONS = {
  complaint: 'flag',
  response: 'message-square',
  testimony: 'message-circle',
  photo: 'image',
  profile: 'user',
  gig: 'briefcase',
  survey: 'clipboard',
  alert: 'volume-2',
};

/** Where reported content shows. A page that has gone has no address. */
export const hrefOfPage = (page) => (page ? `/${page.kind}s/${page.id}` : undefined);
