// Unlike `crypto.randomUUID`, this also works on a home network without HTTPS.
export { v4 as newId } from 'uuid';
