import cors from 'cors';
import { Router } from 'express';

const PING = { name: 'ping', text: 'SELECT 1' };

export const createHealthRouter = ({ config, runStatement }) =>
  Router()
    .use(cors({ origin: config.allowedOrigins }))
    .get('/live', (request, response) => response.json({ status: 'live' }))
    .get('/ready', async (request, response) => {
      try {
        await runStatement(PING);
        response.json({ status: 'ready' });
      } catch {
        response.status(503).json({ status: 'database unreachable' });
      }
    });
