// What the scripts that `runChild` runs have in common.
const { writeSync } = require('node:fs');

const [job, mostMemory] = process.argv.slice(2);

/** @param {'too large' | 'unreadable'} why */
function refuse(why) {
  writeSync(2, why);
  // An exit would wait for the decoder's threads, which go on taking memory.
  process.kill(process.pid, 'SIGKILL');
}

/** The heap's own limit does not see pixels or unzipped bytes. Long synchronous work calls this itself. */
function checkMemory() {
  if (process.memoryUsage.rss() > Number(mostMemory)) refuse('too large');
}

/** Gives the function that spends from it, and refuses the file once it is used up. */
const allowanceOf = (left) => (amount) => (left -= amount) >= 0 || refuse('too large');

/** @param {(job: object) => Promise<Buffer> | string} work If it throws, the file is unreadable. */
function answerParent(work) {
  setInterval(checkMemory, 2).unref();
  Promise.resolve(JSON.parse(job))
    .then(work)
    .then(
      (output) => process.stdout.write(output),
      () => refuse('unreadable'),
    );
}

module.exports = { allowanceOf, answerParent, checkMemory, refuse };
