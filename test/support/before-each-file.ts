import { restartSpots } from './scenes';

restartSpots();
