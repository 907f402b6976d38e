// Runs in the browser of whoever opens a link. It names core's modules one by one, to stay small.
import { sharedRecord, type PageSource } from '../core/src/links/page';
import { assuranceOf, problemsIn, warningOf } from '../core/src/links/verdict';

const part = (id: string): HTMLElement => document.getElementById(id)!;

const source: PageSource = JSON.parse(part('record').dataset.source!);
const problems = problemsIn(source.shared);

// A sound source proves nothing unless it is also what the visitor reads.
const redrawn = document.createElement('template');
redrawn.innerHTML = sharedRecord(source).source;
if (redrawn.innerHTML !== part('record').innerHTML) {
  problems.push('This page shows something other than the record behind it.');
}

const verdict = problems.length > 0 ? warningOf(problems) : assuranceOf(source.shared);
part('verdict').innerHTML = verdict.source;
part('print').hidden = false;
part('print').onclick = () => print();
