/** Wraps slow work that is asked for every frame, so that it is done only when its input is a new one. */
export function whenChanged<Input>(work: (input: Input) => void): (input: Input) => void {
  let last: Input | undefined;
  return input => {
    if (input !== last) work(input);
    last = input;
  };
}
