/** Sets the exit code that `command` resolves to. An error is printed without its stack. */
export function runCommand(command: () => Promise<number>): void {
  command().then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
