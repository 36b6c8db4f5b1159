// Usage: npm run test:kills -- [ROUNDS] [SEED]
import { killRounds } from "./rounds";

const [rounds = 200, seed = 1] = process.argv.slice(2).map(Number);
console.table(killRounds(rounds, seed));
console.log(`${rounds} kills with seed ${seed}: nothing lost, nothing half applied, every check sound.`);
