import "./globals";
import { resultsOf } from "./cases";
import { timesOf } from "./timing";

declare const INPUTS: string;

const inputs = JSON.parse(INPUTS);
Date.now = () => inputs.now;

(inputs.timed ? timesOf : resultsOf)(inputs).then(
  (results) => console.log(JSON.stringify(results)),
  // The VM takes no notice of a rejected promise.
  (failure) =>
    setTimeout(() => {
      throw failure;
    }),
);
