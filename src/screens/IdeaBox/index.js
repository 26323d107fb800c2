import { PITCH_ROUTES } from '../../utils/routes/pitches';
import { BackingScreen } from './BackingScreen';
import { IdeaBoxScreen } from './IdeaBoxScreen';
import { MyBackingsScreen } from './MyBackingsScreen';
import { MyPitchesScreen } from './MyPitchesScreen';
import { PitchBackersScreen } from './PitchBackersScreen';
import { PitchDetailScreen } from './PitchDetailScreen';
import { PitchEditorScreen } from './PitchEditorScreen';
import { PitchUpdateEditorScreen } from './PitchUpdateEditorScreen';
import { PitchUpdatesScreen } from './PitchUpdatesScreen';

export const PITCH_SCREENS = {
  [PITCH_ROUTES.ideaBox]: () => IdeaBoxScreen,
  [PITCH_ROUTES.detail]: () => PitchDetailScreen,
  [PITCH_ROUTES.updates]: () => PitchUpdatesScreen,
  [PITCH_ROUTES.updateEditor]: () => PitchUpdateEditorScreen,
  [PITCH_ROUTES.backers]: () => PitchBackersScreen,
  [PITCH_ROUTES.editor]: () => PitchEditorScreen,
  [PITCH_ROUTES.myPitches]: () => MyPitchesScreen,
  [PITCH_ROUTES.myBackings]: () => MyBackingsScreen,
  [PITCH_ROUTES.backing]: () => BackingScreen,
};
