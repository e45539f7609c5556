const POLLS = [
  {
    question: 'Should we start composting?',
    openDayOffset: -16,
    closeDayOffset: -9,
    votersByOption: {
      'Yes, with a bin on every floor': ['priya', 'amara', 'zoe'],
      'Yes, with one bin in the basement': ['maya', 'sam', 'elena', 'theo', 'ruth', 'kenji'],
      'No, thanks': ['marco', 'omar'],
    },
  },
  {
    question: 'When should the gym open?',
    openDayOffset: -4,
    closeDayOffset: 2,
    votersByOption: {
      '5:00 AM': ['sam', 'theo', 'omar', 'kenji', 'amara'],
      '6:00 AM': ['maya', 'priya', 'elena'],
      '7:00 AM': ['ruth'],
    },
  },
  {
    question: 'What should we add to the roof?',
    openDayOffset: -1,
    closeDayOffset: 6,
    votersByOption: {
      'A shaded seating area': ['ruth', 'elena', 'zoe', 'kenji'],
      'A second grill': ['marco', 'omar'],
      'An outdoor movie screen': ['theo'],
    },
  },
];

export async function seedPolls({ requestAs, setClock, getLocalTime }) {
  for (const { question, openDayOffset, closeDayOffset, votersByOption } of POLLS) {
    setClock(getLocalTime(openDayOffset, '10:00'));
    const poll = await requestAs('dana', 'POST /polls', {
      question,
      options: Object.keys(votersByOption),
      closesAt: getLocalTime(closeDayOffset, '20:00'),
    });
    for (const option of poll.options) {
      for (const voter of votersByOption[option.text]) {
        await requestAs(voter, `POST /polls/${poll.id}/votes`, { optionId: option.id });
      }
    }
  }
}
