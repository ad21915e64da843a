import { contactOf } from '@election-platform/contract/accounts';
import { calls } from '@election-platform/contract/calls';
import { parseInput, Refusal } from '../platform/refusal.js';
import { eraseAccount } from '../services/accounts/erasure.js';
import { authenticate } from '../services/accounts/sign-in.js';
import { html, page } from './html.js';

function formPage({ contact = '', problem } = {}) {
  const body = html`<h1>Delete your account</h1>
    <section>
      <h2>This cannot be undone</h2>
      <ul>
        <li>Your details, profile, proofs, photos, devices, supports and gig applications are removed.</li>
        <li>Your complaints stay as "Former user", without photos or exact location.</li>
        <li>Your survey answers lose their link to you.</li>
        <li>Any team and voter lists that you own are removed.</li>
        <li>Election results and public actions on petitions keep a candidate's name.</li>
      </ul>
    </section>
    <form method="post">
      ${problem && html`<p class="notice" role="alert">${problem}</p>`}
      <label
        >Phone number or e-mail<input name="contact" value="${contact}" autocomplete="username" required
      /></label>
      <label
        >Password<input name="password" type="password" autocomplete="current-password" required
      /></label>
      <button class="button">Delete my account for good</button>
    </form>`;
  return page({ title: 'Delete your account', body });
}

async function deleteAccount(ctx, req) {
  const contact = String(req.body?.contact ?? '');
  try {
    await ctx.rates.spend('address', req.ip);
    const input = parseInput(calls.login.input, { ...contactOf(contact), password: req.body?.password });
    await eraseAccount(ctx, await authenticate(ctx, input, req.ip));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    req.res.status(error.status);
    return formPage({ contact, problem: Object.values(error.fields ?? {})[0] ?? error.message });
  }
  return page({
    title: 'Your account is deleted',
    body: html`<h1>Your account is deleted</h1>
      <p>You are signed out on every device.</p>`,
  });
}

export const pages = { 'GET /delete-account': () => formPage(), 'POST /delete-account': deleteAccount };
