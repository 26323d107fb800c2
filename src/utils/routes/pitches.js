export const PITCH_ROUTES = {
  ideaBox: 'IdeaBox', // { view? }
  detail: 'PitchDetail', // { pitchId }
  updates: 'PitchUpdates', // { pitchId }
  updateEditor: 'PitchUpdateEditor', // { pitchId }
  backers: 'PitchBackers', // { pitchId }
  editor: 'PitchEditor', // { pitchId? }
  myPitches: 'MyPitches',
  myBackings: 'MyBackings',
  backing: 'Backing', // { backingId }
};
