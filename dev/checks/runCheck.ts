/** Runs a check that resolves with its problems, prints them, and sets the exit status. */
export async function runCheck(
  name: string,
  listProblems: () => Promise<string[]> | string[],
): Promise<void> {
  const problems = await listProblems();
  problems.forEach((problem) => console.error(problem));
  console.log(`${name}: ${problems.length === 0 ? 'passed' : 'failed'}`);
  if (problems.length > 0) process.exitCode = 1;
}
