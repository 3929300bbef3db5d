import express from 'express';

export function createControlRouter({ controls, onPush }) {
  const router = express.Router().use(express.json());

  for (const [name, runControl] of Object.entries(controls)) {
    router.post(`/${name}`, async (request, response) => {
      try {
        response.json((await runControl(request.body)) ?? {});
      } catch (error) {
        response.status(400).json({ error: error.message });
      }
    });
  }

  router.get('/pushes', (request, response) => {
    response.type('text/event-stream').flushHeaders();
    const unsubscribe = onPush(push =>
      response.write(`data: ${JSON.stringify(push)}\n\n`),
    );
    response.on('close', unsubscribe);
  });

  return router;
}
