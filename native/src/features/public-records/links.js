import { RECORD_COUNTS } from '@election-platform/contract/public-records';

export const FIGURES = [...RECORD_COUNTS, 'medianDaysToAnswer'];

/** The petitions behind one of the FIGURES. Those behind the median are the answered ones. */
export const hrefOfFigure = (profileId, figure, constituencyId) => ({
  pathname: `/records/profiles/${profileId}`,
  params: {
    figure: RECORD_COUNTS.includes(figure) ? figure : 'answered',
    ...(constituencyId && { constituencyId }),
  },
});
