import express, { type ErrorRequestHandler, Router } from 'express';

import { ApiError } from './api-error';
import { createTask } from './create-task';
import type { OrgData } from './org-data';
import { runSearch } from './parameterized-search';
import { runQuery } from './soql';

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, errorCode, message } =
    error instanceof ApiError ? error : new ApiError('JSON_PARSER_ERROR', String(error));
  response.status(status).json([{ errorCode, message }]);
};

/** Mount it at `/services/data/:version`, behind the bearer check. */
export function createRestRouter(data: OrgData): Router {
  const router = Router();
  router.use(express.json({ limit: '1mb' }), (_request, _response, next) => {
    data.apiRequestCount += 1;
    if (data.faults.isApiLimitReached) {
      throw new ApiError('REQUEST_LIMIT_EXCEEDED', 'TotalRequests Limit exceeded.', 403);
    }
    next();
  });

  router.get('/query', (request, response) => {
    response.json(runQuery(data, String(request.query.q)));
  });

  router.post('/parameterizedSearch', (request, response) => {
    response.json(runSearch(data, request.body));
  });

  router.post('/sobjects/Task', (request, response) => {
    response.status(201).json(createTask(data, request.body));
  });

  router.use(() => {
    throw new ApiError('NOT_FOUND', 'The requested resource does not exist', 404);
  }, sendApiError);
  return router;
}
