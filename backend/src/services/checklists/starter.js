const yesNo = (id, problemAnswer) => ({ id, kind: 'yesNo', problemAnswer });

const QUESTIONS = {
  opening: [
    { id: 'opened', kind: 'time' },
    yesNo('admitted', 'no'),
    yesNo('materials', 'no'),
    yesNo('sealed', 'no'),
  ],
  voting: [
    yesNo('secret', 'no'),
    yesNo('pressure', 'yes'),
    yesNo('refused', 'yes'),
    { id: 'queue', kind: 'number' },
  ],
  closing: [
    { id: 'closed', kind: 'time' },
    yesNo('served', 'no'),
    yesNo('watched', 'no'),
    { id: 'notes', kind: 'text' },
  ],
};

/** What observers ask in most countries, worded by `t`. It states no country's law. */
export const starterChecklists = (t) =>
  Object.entries(QUESTIONS).map(([stage, questions]) => ({
    stage,
    title: t(`checklists:starter.titles.${stage}`),
    questions: questions.map((question) => ({
      ...question,
      text: t(`checklists:starter.questions.${question.id}`),
    })),
  }));
