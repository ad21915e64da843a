export { listCountSteps } from '../services/elections/results.js';
export { getStationResults } from '../services/elections/station-results.js';
export {
  appointOfficer,
  endAppointment,
  listMyAppointments,
  listOfficers,
} from '../services/officers/appointments.js';
export { listStationFigures, saveStationResults } from '../services/official-data/station-figures.js';
