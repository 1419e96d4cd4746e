import { backup } from './backup';
import { body } from './body';
import { commandHelp } from './commandHelp';
import { common } from './common';
import { exercises } from './exercises';
import { guides } from './guides';
import { history } from './history';
import { settings } from './settings';
import { speech } from './speech';
import { train } from './train';
import { voice } from './voice';

export const en = {
  backup,
  body,
  commandHelp,
  common,
  exercises,
  guides,
  history,
  settings,
  speech,
  train,
  voice,
};
