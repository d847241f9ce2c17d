export const places = {
  useMyLocation: 'Use my location',
  placePin: 'Place a pin',
  search: 'Search for an address',
  searchHint: 'Area, city or PIN code',
  searching: 'Searching…',
  notFound: "Couldn't find that address, place a pin",
  notFoundWithoutMap: "Couldn't find that address",
  tryPinCode: 'You can also search by the six-digit PIN code.',
  map: 'Map for placing the pin',
  mapOf: 'Map of {{place}}',
  tapToPlace: 'Tap the map to place the pin.',
  tapToMove: 'Not quite right? Tap the map to move the pin.',
  pinPlaced: 'Location set',
  areaOnly: 'The exact address shows only while the job is booked',
  position: {
    denied: "Odd Jobs isn't allowed to use your location. Type the address instead.",
    approximate:
      "Odd Jobs may see only your approximate location. Allow precise location in your phone's settings, or type the address.",
    unavailable: "Your phone couldn't find where you are. Turn location on, or type the address.",
    timeout: 'Finding your location took too long. Try again near a window, or type the address.',
    outsideIndia: 'You seem to be outside India. Type an address in India instead.',
  },
} as const;
