import express from 'express';
import { PRIORITIES } from '@election-platform/contract/calls';
import { refuse } from '../platform/refusal.js';
import { hashToken } from '../platform/secrets.js';
import { bearerToken } from '../services/accounts/sessions.js';
import { callOf } from './shedding.js';

async function createMetrics(ctx) {
  const { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } = await import('prom-client');
  const registry = new Registry();
  const add = (Kind, name, help, more) =>
    new Kind({ name: `election_${name}`, help, registers: [registry], ...more });

  collectDefaultMetrics({ register: registry });
  const sockets = add(Gauge, 'sockets', 'Open sockets');
  ctx.events.on('socketCount', (count) => sockets.set(count));
  const shed = add(Counter, 'requests_shed_total', 'Requests answered 503 for overload', {
    labelNames: ['priority'],
  });
  for (const priority of PRIORITIES) shed.inc({ priority }, 0);
  ctx.events.on('shed', (priority) => shed.inc({ priority }));
  add(Gauge, 'requests_waiting', 'Requests that wait for their turn', {
    labelNames: ['priority'],
    collect() {
      for (const priority of PRIORITIES) this.set({ priority }, ctx.admission.waiting(priority));
    },
  });
  add(Gauge, 'healthy', '1 while the health check passes', {
    async collect() {
      this.set(
        await ctx.checkHealth(ctx.draining).then(
          () => 1,
          () => 0,
        ),
      );
    },
  });
  const durations = add(Histogram, 'request_duration_seconds', 'Time to answer, once started', {
    labelNames: ['call', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
  });
  return { registry, durations };
}

/** Serves `/metrics` to Prometheus, behind `METRICS_TOKEN`. Without that setting nothing is measured. */
export function metricsRouter(ctx) {
  const { metricsToken } = ctx.config;
  if (!metricsToken) return (req, _res, next) => (req.path === '/metrics' ? refuse('not_found') : next());

  const metrics = createMetrics(ctx);
  return express
    .Router()
    .get('/metrics', async (req, res) => {
      if (hashToken(bearerToken(req) ?? '') !== hashToken(metricsToken)) refuse('sign_in_needed');
      const { registry } = await metrics;
      res
        .set({ 'Content-Type': registry.contentType, 'Cache-Control': 'no-store' })
        .end(await registry.metrics());
    })
    .use((req, res, next) => {
      const start = performance.now();
      // Labelled by the call's name, since a path or query would show who read what.
      res.once('finish', async () => {
        const labels = { call: callOf(req.method, req.originalUrl)?.name ?? 'other', status: res.statusCode };
        (await metrics).durations.observe(labels, (performance.now() - start) / 1000);
      });
      next();
    });
}
