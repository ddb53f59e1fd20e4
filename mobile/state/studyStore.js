/** The phone's copy of `GET /me/study`, with the changes that are still queued. */
export const studyStore = {
  name: 'study',
  scope: 'account',
  createState: () => ({
    savedPhrases: [],
    reviewCards: [],
    quizResults: [],
    practiceDates: [],
    /** Counts the changes made on this phone. */
    revision: 0,
    /** The audio files of saved phrases that have been downloaded. */
    audioFilePaths: [],
  }),
};
