import { use } from 'react';
import { DetailPane } from './panes';
import { goBack } from './title-bar';

/** Gives the way out of this screen: back, or closing it where it stands beside a list. */
export const useClose = () => use(DetailPane)?.close ?? goBack;
