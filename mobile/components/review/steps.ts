/** The five steps of the weekly review, in order. */
export const REVIEW_STEPS = [
  {
    key: 'inbox',
    title: 'Clear the inbox',
    hint: 'Open each item and decide what it is.',
    noun: 'item',
  },
  {
    key: 'projects',
    title: 'Check projects that have no next action',
    hint: 'Give each one an action, put it on hold, or finish it.',
    noun: 'project',
  },
  {
    key: 'waiting',
    title: 'Go through waiting-for items',
    hint: 'Tick off what has arrived, and chase what has not.',
    noun: 'item',
  },
  {
    key: 'someday',
    title: 'Go through someday items',
    hint: 'Open one to make it a next action, or to let it go.',
    noun: 'item',
  },
  {
    key: 'appointments',
    title: 'Look at the coming two weeks of appointments',
    hint: 'Capture whatever you need to prepare.',
    noun: 'appointment',
  },
] as const;

export type ReviewStep = (typeof REVIEW_STEPS)[number];
