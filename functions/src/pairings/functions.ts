export {getCoffeePairings} from './getCoffeePairings';
