/** Owns reported media that its author has replaced or deleted. Only admins can read that media. */
export default {
  name: 'reportSnapshot',
  findVisibleContent: async () => undefined,
};
