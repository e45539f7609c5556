import { addMinutes, sub } from 'date-fns';

const COMMENT_INTERVAL_MINUTES = 6;

// A comment is `[person, text]`.
const POSTS = [
  {
    author: 'zoe',
    age: { days: 6 },
    text: [
      'Hello from 6D! I moved in last weekend and have finally found the box with the kettle in it.',
      'A big thank you to Luis, who got my sofa around the corner of the hallway when the movers had given up, and to whoever left soup outside my door on Sunday. I still have your pot.',
      'I am a nurse and often work nights, so I apologize in advance for any early elevator noise. I would love tips for a good laundromat for duvets, a quiet running route and the best bagel within ten blocks.',
    ].join('\n\n'),
    likedBy: ['maya', 'sam', 'ruth', 'luis', 'dana', 'amara', 'omar'],
    comments: [
      ['ruth', 'The pot is mine, dear. No hurry. Welcome!'],
      ['theo', 'A few of us run along the river on Saturdays at 8. Come along.'],
    ],
  },
  {
    author: 'grace',
    age: { days: 3 },
    text: 'Found in the lobby: one small red mitten and a pair of tortoiseshell reading glasses. Both are waiting at the front desk.',
    likedBy: ['elena', 'ruth'],
    comments: [['ruth', 'So that is where they went. I will be right down.']],
  },
  {
    author: 'amara',
    age: { days: 2 },
    text: 'The fifth floor bake swap got a little out of hand. Same time next month, and every floor is invited.',
    illustrations: ['sourdough', 'pie', 'cupcakes', 'cookies'],
    likedBy: ['maya', 'sam', 'priya', 'elena', 'marco', 'kenji', 'ruth', 'zoe', 'grace'],
    comments: [
      ['kenji', 'I am still thinking about that cherry pie.'],
      ['dana', 'The lounge is yours for the next one if you need more room.'],
    ],
  },
  {
    author: 'maya',
    age: { hours: 27 },
    text: 'Meet Miso, the newest resident of the twelfth floor. If you see him in the hallway, he is not supposed to be there.',
    illustrations: ['cat-window', 'cat-asleep'],
    likedBy: ['sam', 'priya', 'elena', 'theo', 'amara', 'kenji', 'ruth', 'omar', 'zoe', 'grace', 'luis'],
    comments: [
      ['elena', 'That face! Happy to cat-sit any time.'],
      ['maya', 'Careful, I will take you up on that.'],
    ],
  },
  {
    author: 'theo',
    age: { hours: 19 },
    text: 'Cold, but worth it. The roof terrace is empty at this time of year. Bring a blanket and something hot.',
    illustrations: ['sunset', 'string-lights', 'cocoa'],
    likedBy: ['sam', 'priya', 'amara', 'omar', 'zoe', 'dana'],
  },
  {
    author: 'marco',
    age: { hours: 7 },
    text: 'Make $5,000 a week from your sofa! I have 10 spots left in my crypto club. Send me $200 today to lock in yours.',
    reasonsByReporter: {
      ruth: 'Scam or misleading',
      theo: 'Scam or misleading',
      amara: 'Spam or advertising',
    },
  },
  {
    author: 'omar',
    age: { hours: 3 },
    text: 'Does anyone have a drill I could borrow for an hour this weekend? Two shelves, six holes, eternal gratitude.',
    likedBy: ['kenji'],
    comments: [['sam', 'I have one, with wall plugs too. Knock on 7A.']],
  },
  {
    author: 'priya',
    age: { minutes: 25 },
    text: 'Too much basil on our balcony. Bunches are in the mail room, help yourselves!',
    illustrations: ['basil'],
    likedBy: ['maya', 'sam', 'elena', 'theo', 'amara', 'ruth', 'omar', 'grace'],
    comments: [
      ['elena', 'Pesto tonight, then. Thank you!'],
      ['grace', 'The mail room has never smelled better.'],
      ['priya', 'There is more where that came from. I will top it up tomorrow.'],
    ],
  },
];

async function seedPost({ now, requestAs, setClock, uploadIllustration }, post) {
  const { author, age, text, illustrations = [], likedBy = [], comments = [], reasonsByReporter = {} } = post;
  const createdAt = sub(now, age);
  setClock(createdAt);
  const imageIds = await Promise.all(illustrations.map((name) => uploadIllustration(author, `post-${name}`)));
  const { id } = await requestAs(author, 'POST /posts', { text, imageIds });
  await Promise.all(likedBy.map((person) => requestAs(person, `PUT /posts/${id}/like`)));

  for (const [index, [commenter, commentText]] of comments.entries()) {
    setClock(addMinutes(createdAt, (index + 1) * COMMENT_INTERVAL_MINUTES));
    await requestAs(commenter, `POST /posts/${id}/comments`, { text: commentText });
  }
  for (const [reporter, reason] of Object.entries(reasonsByReporter)) {
    await requestAs(reporter, 'POST /reports', { targetType: 'post', targetId: id, reason });
  }
}

export async function seedPosts(demo) {
  for (const post of POSTS) {
    await seedPost(demo, post);
  }
}
