export const PITCH_ROUTES = {
  ideaBox: 'IdeaBox',
  detail: 'PitchDetail', // { pitchId }
  updates: 'PitchUpdates', // { pitchId }
  backers: 'PitchBackers', // { pitchId }
  editor: 'PitchEditor', // { pitchId? }
  myPitches: 'MyPitches',
  myBackings: 'MyBackings',
};
