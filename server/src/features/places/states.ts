import { keyOfName } from './spelling';

/** As the gazetteer names them, then as people also write them. Delhi, Chandigarh and Puducherry are cities. */
const STATES: [string, ...string[]][] = [
  ['Andaman and Nicobar', 'Andaman and Nicobar Islands'],
  ['Andhra Pradesh', 'AP'],
  ['Arunachal Pradesh'],
  ['Assam'],
  ['Bihar'],
  ['Chhattisgarh', 'CG'],
  ['Dadra and Nagar Haveli and Daman and Diu', 'Dadra and Nagar Haveli', 'Daman and Diu'],
  ['Goa'],
  ['Gujarat', 'Gujrat', 'GJ'],
  ['Haryana', 'HR', 'हरियाणा'],
  ['Himachal Pradesh', 'HP'],
  ['Jammu and Kashmir', 'Jammu & Kashmir', 'J&K'],
  ['Jharkhand', 'झारखंड'],
  ['Karnataka', 'कर्नाटक'],
  ['Kerala'],
  ['Ladakh'],
  ['Lakshadweep'],
  ['Madhya Pradesh', 'MP', 'मध्य प्रदेश'],
  ['Maharashtra', 'महाराष्ट्र'],
  ['Manipur'],
  ['Meghalaya'],
  ['Mizoram'],
  ['Nagaland'],
  ['Odisha', 'Orissa'],
  ['Punjab', 'पंजाब'],
  ['Rajasthan', 'RJ', 'राजस्थान'],
  ['Sikkim'],
  ['Tamil Nadu', 'TN'],
  ['Telangana', 'TS'],
  ['Tripura'],
  ['Uttar Pradesh', 'UP', 'उत्तर प्रदेश'],
  ['Uttarakhand', 'Uttaranchal', 'उत्तराखंड'],
  ['West Bengal', 'WB'],
];

export const statesByKey = new Map(
  STATES.flatMap((names) => names.map((name) => [keyOfName(name), names[0]] as const)),
);
