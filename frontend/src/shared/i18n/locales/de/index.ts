import accommodation from './accommodation.json';
import accommodationDetail from './accommodationDetail.json';
import accommodationEditor from './accommodationEditor.json';
import accommodationList from './accommodationList.json';
import ads from './ads.json';
import common from './common.json';
import dashboard from './dashboard.json';
import editor from './editor.json';
import expenses from './expenses.json';
import gpx from './gpx.json';
import help from './help.json';
import location from './location.json';
import lock from './lock.json';
import map from './map.json';
import nearby from './nearby.json';
import photos from './photos.json';
import places from './places.json';
import problems from './problems.json';
import settings from './settings.json';
import share from './share.json';
import spreadsheet from './spreadsheet.json';
import stages from './stages.json';
import sync from './sync.json';
import tracking from './tracking.json';
import trips from './trips.json';
import ui from './ui.json';
import vehicles from './vehicles.json';

export const de = {
  accommodation,
  accommodationDetail,
  accommodationEditor,
  accommodationList,
  ads,
  common,
  dashboard,
  editor,
  expenses,
  gpx,
  help,
  location,
  lock,
  map,
  nearby,
  photos,
  places,
  problems,
  settings,
  share,
  spreadsheet,
  stages,
  sync,
  tracking,
  trips,
  ui,
  vehicles,
};
