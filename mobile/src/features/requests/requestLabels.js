export const REQUEST_CATEGORY_LABELS = {
  plumbing: { label: 'Plumbing', icon: 'water-pump' },
  electrical: { label: 'Electrical', icon: 'lightning-bolt-outline' },
  appliance: { label: 'Appliance', icon: 'fridge-outline' },
  hvac: { label: 'Heat or AC', icon: 'thermometer' },
  other: { label: 'Other', icon: 'wrench-outline' },
};

export const REQUEST_STATUS_PILLS = {
  submitted: { label: 'Submitted', tone: 'primary' },
  in_progress: { label: 'In progress', tone: 'info' },
  on_hold: { label: 'On hold', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
