import type { places as english } from '../en/places';
import type { Translation } from '../languages';

export const places: Translation<typeof english> = {
  useMyLocation: 'मेरी लोकेशन लें',
  placePin: 'नक्शे पर चुनें',
  search: 'पता खोजें',
  searchHint: 'इलाका, शहर या पिन कोड',
  searching: 'खोज रहे हैं…',
  credit: 'स्रोत: GeoNames (CC BY 4.0) और data.gov.in',
  notFound: 'यह पता नहीं मिला, नक्शे पर पिन लगाएँ',
  notFoundWithoutMap: 'यह पता नहीं मिला',
  tryPinCode: 'आप छह अंकों के पिन कोड से भी खोज सकते हैं।',
  map: 'पिन लगाने का नक्शा',
  mapOf: '{{place}} का नक्शा',
  tapToPlace: 'पिन लगाने के लिए नक्शे पर टैप करें।',
  tapToMove: 'जगह सही नहीं है? नक्शे पर टैप करके पिन खिसकाएँ।',
  pinPlaced: 'जगह चुन ली गई',
  areaOnly: 'पूरा पता तभी दिखता है जब काम बुक हो',
  position: {
    denied: 'Odd Jobs को आपकी लोकेशन की इजाज़त नहीं है। पता लिखकर खोजें।',
    approximate:
      'Odd Jobs को आपकी लोकेशन का सिर्फ़ अंदाज़ा मिल रहा है। फ़ोन की सेटिंग में सटीक लोकेशन चालू करें, या पता लिखें।',
    unavailable: 'फ़ोन को आपकी लोकेशन नहीं मिली। लोकेशन चालू करें, या पता लिखें।',
    timeout: 'लोकेशन मिलने में बहुत देर लगी। खिड़की के पास फिर कोशिश करें, या पता लिखें।',
    outsideIndia: 'लगता है आप भारत के बाहर हैं। भारत का कोई पता लिखें।',
  },
};
