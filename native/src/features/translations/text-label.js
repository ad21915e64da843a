/** What an administrator knows one of an election's texts by. */
export const labelOf = (t, { topic, original }) => (topic ? t(`guides:topic.${topic}`) : original.title);
