import { onNew } from './makers.js';
import { ADMIN, each, EVERYONE } from './readers.js';

export const expected = {
  ...each(EVERYONE, 'getStationResults listCountSteps'),
  ...each(ADMIN, 'listStationFigures listOfficers listMyAppointments'),
  saveStationResults: [ADMIN, onNew('station', { votes: {}, spoiltBallots: 1 })],
  appointOfficer: [ADMIN, async ({ make, cast }) => ({ ...(await make.election()), userId: cast.admin.id })],
  endAppointment: [
    ADMIN,
    async ({ make, cast: { admin } }) => {
      const election = await make.election();
      await admin.appointOfficer({ ...election, userId: admin.id });
      return { appointmentId: (await admin.listOfficers(election)).items[0].id };
    },
  ],
};

export async function addToScene({ cast: { admin }, ids: { constituencyId, stationId } }) {
  const [{ id }] = (await admin.getResults({ constituencyId })).results;
  await admin.saveStationResults({ stationId, votes: { [id]: 5 } });
}
