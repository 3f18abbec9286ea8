/** The `type` of a 410 whose cursor predates a restore of the database. */
export const EPOCH_CHANGED_PROBLEM = 'urn:ayumi:problem:epoch-changed';
