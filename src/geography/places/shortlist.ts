/** A region, or, with a position, one of that municipality's spots. */
export interface Candidate {
  region: number;
  position: number | null;
  score: number;
}

/** Keeps the best few of the thousands of matches that a keystroke can have, each place once. */
export class Shortlist {
  /** Best first. */
  readonly best: Candidate[] = [];

  constructor(private readonly size: number) {}

  offer(region: number, position: number | null, score: number): void {
    const { best, size } = this;
    if (best.length === size && score <= best[size - 1]!.score) return;

    const known = best.findIndex((each) => each.region === region && each.position === position);
    if (known >= 0 && best[known]!.score >= score) return;
    best.splice(known >= 0 ? known : size - 1, 1);
    const rank = best.findIndex((each) => each.score < score);
    best.splice(rank >= 0 ? rank : best.length, 0, { region, position, score });
  }
}
