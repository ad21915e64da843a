import express from 'express';
import { accessBlocker, calls, settingOf } from '@election-platform/contract/calls';
import { id } from '@election-platform/contract/fields';
import { parseInput, refuse, refuseIf } from '../platform/refusal.js';
import { readersLanguage } from '../platform/words.js';
import { bearerToken, userOfToken } from '../services/accounts/sessions.js';
import { inLanguage, variesByLanguage } from '../services/reader-language/replies.js';
import { TRANSLATED } from '../services/reader-language/stored.js';
import { withinAllowance } from './allowances.js';
import { refuseOldApp } from './app-version.js';
import { inputReader } from './bodies.js';
import { handlers } from './handlers.js';
import { answerPreflight, isPublicRead, openToOtherSites } from './other-sites.js';
import { freezeReply, sendFile, sendFrozen, sendJson } from './replies.js';

const firstSegment = (path) => /^\/([^/?]*)/.exec(path)[1];

function readParams(call, req) {
  const entries = call.params.map((name) => {
    const value = req.params[name];
    if (name.endsWith('Id')) return [name, id.safeParse(value).data ?? refuse('not_found')];
    return [name, value.includes('\0') ? refuse('not_found') : value];
  });
  return Object.fromEntries(entries);
}

async function callerOf(ctx, call, req) {
  const token = bearerToken(req);
  const user = token ? await userOfToken(ctx, token) : null;
  // A public read must tell the app that its token has died, or it would quietly show a visitor's view.
  if (token && !user && call.method === 'GET') refuse('sign_in_needed');
  refuseIf(accessBlocker(call, user));
  return user ?? null;
}

function answer(ctx, call) {
  const readInput = inputReader(call, ctx.config);
  const varies = variesByLanguage(call);
  const languageFor = (req) => varies && readersLanguage(req);

  async function run(user, req, res) {
    const { values, file, discard } = await readInput(req, res, user);
    try {
      refuseOldApp(ctx.config, req, settingOf(call.priority, values));
      const input = Object.assign(
        {},
        parseInput(call.input, values),
        readParams(call, req),
        file && { file },
      );
      const handle = () => handlers[call.name](ctx, user, input, req);
      const reply = (await withinAllowance(ctx, { call, user, input, req }, handle)) ?? { ok: true };
      ctx.checkReply?.(call, reply);
      return { input, reply: await inLanguage(ctx, call.name, reply, languageFor(req)) };
    } finally {
      await discard?.();
    }
  }

  if (call.cache) {
    const options = { tag: (frozen) => frozen.tags, size: (frozen) => 500 + frozen.body.length * 2 };
    return async (req, res) => {
      refuseOldApp(ctx.config, req, call.priority);
      const language = languageFor(req);
      async function load() {
        const { input, reply } = await run(null, req, res);
        const tags = [settingOf(call.cache, input, reply), language ? TRANSLATED : []].flat();
        return { tags, varies, ...freezeReply(reply) };
      }
      const key = language ? `${language} ${req.originalUrl}` : req.originalUrl;
      await sendFrozen(req, res, await ctx.cache.get(key, options, load));
    };
  }
  return async (req, res) => {
    const { reply } = await run(await callerOf(ctx, call, req), req, res);
    if (call.produces) await sendFile(res, call, reply);
    else sendJson(res, 200, reply);
  };
}

/** Serves the table of calls, with one router a resource so that a request is tried against few routes. */
export function apiRouter(ctx) {
  const routers = new Map();
  for (const call of Object.values(calls).sort((a, b) => a.params.length - b.params.length)) {
    if (call.cache && call.access !== 'public') throw new Error(`${call.name} is cached but not public`);
    const resource = firstSegment(call.path);
    if (!routers.has(resource)) routers.set(resource, express.Router());
    const route = routers.get(resource).route(call.path);
    if (isPublicRead(call)) route.get(openToOtherSites(call, answer(ctx, call))).options(answerPreflight);
    else route[call.method.toLowerCase()](answer(ctx, call));
  }
  return (req, res, next) => {
    const router = routers.get(firstSegment(req.url));
    return router ? router(req, res, next) : next();
  };
}
