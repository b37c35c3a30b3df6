import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

/** Prints a line for each acceptance check whose tests, titled "acceptance N: …", ran. */
export default class AcceptanceReporter implements Reporter {
  private readonly passed = new Map<number, boolean>();

  onTestEnd(test: TestCase, result: TestResult) {
    const check = Number(/^acceptance (\d+):/.exec(test.title)?.[1]);
    if (!check || result.status === 'skipped') return;
    this.passed.set(check, (this.passed.get(check) ?? true) && result.status === 'passed');
  }

  onEnd() {
    for (const [check, passed] of [...this.passed].sort(([a], [b]) => a - b)) {
      console.log(`acceptance ${check}: ${passed ? 'passed' : 'failed'}`);
    }
  }
}
