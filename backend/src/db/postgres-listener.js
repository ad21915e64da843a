import pg from 'pg';

export const CHANNEL = 'election_platform';
const LISTEN = `listen ${CHANNEL}`;
const BEAT_MS = 1000;
// Counted in beats, so that a process that was itself held up does not blame the line.
const MOST_SILENT_BEATS = 10;

/**
 * Hears the other processes' events. A line that a proxy has stopped forwarding looks like a quiet one, so it is asked
 * something on every beat. What is sent while it is down is unknown, hence `reset` until it is back.
 */
export async function listen({ connection, origin, events, log, onSilence }) {
  let client;
  let isListening = false;
  let silentBeats = 0;

  function setListening(value) {
    isListening = value;
    events.emit('reset');
  }

  async function connect() {
    client = new pg.Client(connection);
    client.on('error', (err) => log.warn({ err }, 'Lost the event connection'));
    client.on('notification', ({ payload }) => {
      const [sender, name, detail] = JSON.parse(payload);
      if (sender !== origin) events.emit(name, detail);
    });
    client.once('end', lose);
    await client.connect();
  }

  function hangUp() {
    client?.off('end', lose).end();
    client?.connection.stream.destroy();
    client = undefined;
  }

  function lose() {
    hangUp();
    if (isListening) setListening(false);
  }

  async function ask() {
    if (!client) await connect();
    await client.query(LISTEN);
    if (!isListening) setListening(true);
  }

  function beat() {
    if (!isListening) events.emit('reset');
    if (silentBeats++ === 0) {
      ask()
        .catch(lose)
        .finally(() => (silentBeats = 0));
    } else if (silentBeats > MOST_SILENT_BEATS) {
      if (isListening) onSilence();
      client?.connection.stream.destroy(new Error('The database stopped answering'));
    }
  }

  await ask();
  const beats = setInterval(beat, BEAT_MS);
  return {
    isListening: () => isListening,
    close() {
      clearInterval(beats);
      isListening = false;
      hangUp();
    },
  };
}

/** Every process of ours that has the database open is listening to it. */
export async function hasListeners(connection) {
  const client = new pg.Client(connection);
  await client.connect();
  const { rowCount } = await client
    .query('select from pg_stat_activity where datname = current_database() and query = $1', [LISTEN])
    .finally(() => client.end());
  return rowCount > 0;
}
