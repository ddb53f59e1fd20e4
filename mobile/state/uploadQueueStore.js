import { randomUUID } from 'expo-crypto';

const MAX_DONE_JOB_COUNT = 20;

/** The progress of one file, in the fields of the server's media record. */
export function createUpload() {
  return { uploadId: randomUUID(), mediaId: null, status: 'uploading', nextChunkIndex: 0 };
}

function dropOldestDoneJobs(jobs) {
  const oldestJobs = jobs.filter(({ state }) => state === 'done').slice(0, -MAX_DONE_JOB_COUNT);
  return jobs.filter((job) => !oldestJobs.includes(job));
}

/**
 * The New Post `draft` and the `jobs` made from drafts, oldest first. A job has:
 * - `id`: also the post's `clientId`
 * - `postDraft`: the post's fields and its `files`, each `{ kind, path, previewPath, byteCount }`
 * - `uploads`: the progress of each file
 * - `state`: `waiting`, `uploading`, `done` or `failed`
 * - `wifiOnly`, `attempts`, the last `error`, and `resumeAtMs`, before which nothing is sent
 * - once it is done, `postId` and `postedAt`
 */
export const uploadQueueStore = {
  name: 'uploadQueue',
  scope: 'account',
  createState: (set) => ({
    draft: null,
    jobs: [],

    saveDraft: (draft) => set({ draft }),

    enqueueDraft({ wifiOnly, ...postDraft }) {
      const job = {
        id: randomUUID(),
        postDraft,
        uploads: postDraft.files.map(createUpload),
        state: 'waiting',
        wifiOnly,
        attempts: 0,
        error: null,
        resumeAtMs: 0,
      };
      set(({ jobs }) => ({ draft: null, jobs: [...dropOldestDoneJobs(jobs), job] }));
    },

    updateJob(id, changes) {
      set(({ jobs }) => ({
        jobs: jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)),
      }));
    },

    removeJob(id) {
      set(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
    },

    removeJobByPostId(postId) {
      set(({ jobs }) => ({ jobs: jobs.filter((job) => job.postId !== postId) }));
    },

    convertJobToDraft({ id, postDraft, wifiOnly }) {
      set(({ jobs }) => ({
        draft: { ...postDraft, wifiOnly },
        jobs: jobs.filter((job) => job.id !== id),
      }));
    },
  }),
};
