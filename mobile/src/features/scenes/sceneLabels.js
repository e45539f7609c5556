export const SCENE_LABELS = {
  lounge: { label: 'Lounge', icon: 'sofa-outline' },
  terrace: { label: 'Terrace', icon: 'grill-outline' },
  gym: { label: 'Gym', icon: 'dumbbell' },
  pool: { label: 'Pool', icon: 'pool' },
  suite: { label: 'Guest suite', icon: 'bed-outline' },
  meeting: { label: 'Meeting', icon: 'presentation' },
  party: { label: 'Party', icon: 'party-popper' },
  kitchen: { label: 'Kitchen', icon: 'silverware-fork-knife' },
};
