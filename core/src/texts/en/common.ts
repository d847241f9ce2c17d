export const common = {
  appName: 'Odd Jobs',
  formerNeighbour: 'A former neighbour',
  removedRequest: 'Removed request',
  operatorNote: 'From our team: {{note}}',
} as const;
