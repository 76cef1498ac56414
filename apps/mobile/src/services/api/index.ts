export { request } from './client';
export { ApiError, failureCode, type FailureCode } from './errors';
