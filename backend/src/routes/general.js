export const health = (ctx) => ctx.checkHealth(ctx.draining);

export const listLanguages = ({ config }) => ({ languages: config.languages });

export async function openApi() {
  return { body: (await import('../platform/open-api.js')).document };
}
