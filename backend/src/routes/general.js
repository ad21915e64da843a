export const health = (ctx) => ctx.checkHealth(ctx.draining);

export async function openApi() {
  return { body: (await import('../platform/open-api.js')).document };
}
