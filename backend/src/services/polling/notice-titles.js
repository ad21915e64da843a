import { noticeTitles as ofTeams } from '../teams/notice-titles.js';

export const noticeTitles = { posting: ofTeams.team };
