import { startStandIn } from './stand-in';

void startStandIn(JSON.parse(process.argv[2])).then((standIn) => {
  process.on('message', async ({ id, method, args }) => {
    try {
      process.send({ id, result: await standIn[method](...args) });
    } catch (error) {
      process.send({ id, error: String(error) });
    }
  });
  process.on('disconnect', () => standIn.close().then(() => process.exit()));
  process.send({ url: standIn.url });
});
