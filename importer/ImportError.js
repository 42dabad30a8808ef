/** An import refused for a reason that the maintainer can correct. `problems` has one line each. */
export class ImportError extends Error {
  constructor(problems) {
    const problemList = [problems].flat();
    super(problemList.join('\n'));
    this.name = 'ImportError';
    this.problems = problemList;
  }
}
