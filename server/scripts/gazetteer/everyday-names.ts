// Model-written from general knowledge. These only name places: every point comes from the sources.

/** By the first three digits of the PIN code: what residents call a post office's neighbourhood. The first is shown. */
export const neighbourhoodNames: Record<string, Record<string, string[]>> = {
  110: {
    'Adrash Nagar': ['Adarsh Nagar'],
    'Chittranjan Park': ['Chittaranjan Park', 'CR Park'],
    'Connaught Place': ['Connaught Place', 'CP', 'Rajiv Chowk'],
    'Dr.Mukerjee Nagar': ['Mukherjee Nagar'],
    'G.T.B.Nagar': ['GTB Nagar', 'Guru Tegh Bahadur Nagar', 'Kingsway Camp'],
    'Greater Kailash': ['Greater Kailash', 'GK', 'GK 1', 'GK 2'],
    Jungpura: ['Jangpura'],
    'New Delhi South Extension-II': ['South Extension', 'South Ex'],
    'Rajender Nagar': ['Rajendra Nagar', 'Rajinder Nagar', 'Old Rajinder Nagar'],
  },
  122: {
    'DLF QE': ['DLF Phase 1', 'Qutab Enclave'],
    'Galleria DLF-IV': ['DLF Phase 4'],
  },
  201: { 'Shipra Sun City': ['Indirapuram'] },
  380: { 'Jodhpur Char Rasta': ['Jodhpur', 'Satellite'], 'Naranpura Vistar': ['Naranpura'] },
  400: {
    'Aareymilk Colony': ['Aarey Colony'],
    Andheri: ['Andheri West'],
    'Audit Bhavan': ['Bandra Kurla Complex', 'BKC'],
    'Chakala Midc': ['Chakala'],
    'Delisle Road': ['Lower Parel'],
    Goregaon: ['Goregaon West'],
    'Konkan Bhavan': ['CBD Belapur'],
    'Mumbai GPO': ['Fort'],
    'Powai Iit': ['IIT Powai', 'IIT Bombay'],
    'Thane Bazar': ['Thane West'],
    Vesava: ['Versova'],
    'Vileeparle East': ['Vile Parle East'],
    'Vileparle West': ['Vile Parle West'],
    'Wagle I.E.': ['Wagle Estate'],
  },
  411: {
    Chinchwadgaon: ['Chinchwad'],
    'Infotech Park': ['Hinjewadi'],
    'N I B M': ['NIBM Road'],
    'P.C.N.T.': ['Nigdi Pradhikaran'],
    'Pune Cantt East': ['Camp'],
    Wanowarie: ['Wanowrie', 'Wanwadi'],
  },
  500: {
    Cyberabad: ['HITEC City', 'Hitech City'],
    'Dr As Rao Nagar': ['AS Rao Nagar'],
    'Lunger House': ['Langar Houz'],
    'Stn Kachiguda': ['Kachiguda'],
    Trimulgherry: ['Trimulgherry', 'Tirumalagiri'],
  },
  560: {
    'B Sk II Stage': ['Banashankari II Stage'],
    'Electronics City': ['Electronic City', 'E City'],
    'Fraser Town': ['Frazer Town', 'Pulakeshinagar'],
    'Hulsur Bazaar': ['Ulsoor', 'Halasuru'],
    'Jayangar III Block': ['Jayanagar III Block'],
    Krishnarajapuram: ['KR Puram'],
    'Mahalakshmipuram Layout': ['Mahalakshmi Layout'],
    'Mahatma Gandhi Road': ['MG Road'],
    'Marathahalli Colony': ['Marathahalli'],
    'Mico Layout': ['BTM Layout'],
    'Science Institute': ['Indian Institute of Science', 'IISc'],
    Rajarajeshwarinagar: ['Rajarajeshwari Nagar', 'RR Nagar'],
  },
  600: {
    'Anna Road': ['Anna Salai', 'Mount Road'],
    'Kalaignar Karunanidhi Nagar': ['KK Nagar'],
    Oggiamthoraipakkam: ['Thoraipakkam'],
    'Raja Annamalaipuram': ['RA Puram'],
    Thygarayanagar: ['T Nagar', 'Thyagaraya Nagar'],
    Tiruvallikkeni: ['Triplicane'],
    'TTTI Taramani': ['Taramani'],
    Velacheri: ['Velachery'],
  },
  641: { 'Rathinasabapathy Puram': ['RS Puram'] },
  700: {
    Barabazar: ['Burrabazar'],
    Bhawanipore: ['Bhowanipore'],
    'Bidhan Nagar': ['Salt Lake'],
    Intally: ['Entally'],
    Khiddirpore: ['Kidderpore'],
    'Nabadiganta IT': ['Salt Lake Sector V'],
  },
};

/** Neighbourhoods that are better known than the office that delivers their mail, by PIN code. */
export const bestKnownNames: Record<string, string> = {
  110006: 'Chandni Chowk',
  110027: 'Rajouri Garden J-6',
  110037: 'Mahipalpur',
  110055: 'Pahar Ganj',
  110091: 'Mayur Vihar Phase I',
  400028: 'Shivaji Park',
  411007: 'Aundh T.S.',
  411014: 'Viman nagar',
  411021: 'Bavdhan',
  411030: 'Sadashiv Peth',
  411038: 'Kothrud',
  411052: 'Karvenagar',
  500007: 'Tarnaka',
  500032: 'Gachibowli',
  500060: 'Dilsukhnagar Colony',
  500084: 'Kondapur',
  500085: 'KPHB Colony',
  560024: 'Hebbal Kempapura',
  560025: 'Richmond Town',
  560054: 'Mathikere',
  700017: 'Park Circus',
};

/** These have passed to another office, and their listed point is still the old one's. */
export const reusedPins = new Set(['560081']);

interface CityFacts {
  /** The first is shown. */
  names?: string[];
  /** Decides what counts as a city. Given where the source's figure is wrong, or would make a suburb one. */
  population?: number;
}

/** By name and state, as the source has them. */
export const cityFacts: Record<string, CityFacts> = {
  'Aurangabad, Maharashtra': { names: ['Chhatrapati Sambhajinagar', 'Sambhajinagar'] },
  'Bengaluru, Karnataka': { names: ['Bengaluru', 'Banglore', 'Blore', 'BLR', 'बेंगलुरु', 'बैंगलोर'] },
  'Bilimora, Gujarat': { population: 50_000 },
  'Borivli, Maharashtra': { names: ['Borivali'] },
  'Delhi, Delhi': { names: ['Delhi', 'Delhi NCR'] },
  'Gurugram, Haryana': { names: ['Gurugram', 'GGN', 'गुरुग्राम', 'गुड़गांव'], population: 900_000 },
  'Gorakhpur, Haryana': { population: 15_000 },
  'Hinjawadi, Maharashtra': { names: ['Hinjewadi'] },
  'Hyderabad, Telangana': { names: ['Hyderabad', 'Hyd'] },
  'Kallakurichi, Tamil Nadu': { population: 50_000 },
  'Kanayannur, Kerala': { population: 10_000 },
  'Kochi, Kerala': { population: 1_500_000 },
  'Mulugu, Telangana': { population: 20_000 },
  'Najafgarh, Delhi': { population: 90_000 },
  'Navi Mumbai, Maharashtra': { names: ['Navi Mumbai', 'New Bombay'], population: 1_100_000 },
  'Noida, Uttar Pradesh': { population: 650_000 },
  'Nowrangapur, Odisha': { population: 30_000 },
  'Panjim, Goa': { names: ['Panaji', 'Goa'], population: 100_000 },
  'Punasa, Madhya Pradesh': { population: 10_000 },
  'Serilingampalle, Telangana': { names: ['Serilingampally'], population: 90_000 },
  'Sholapur, Maharashtra': { names: ['Solapur'] },
  'Teni, Tamil Nadu': { names: ['Theni'], population: 90_000 },
  'Vejalpur, Gujarat': { population: 15_000 },
  'Visakhapatnam, Andhra Pradesh': { population: 2_300_000 },
};

/** These lie within a larger city, yet addresses end in them as in a city of their own. */
export const twinCities = new Set(['New Delhi', 'Secunderabad', 'Pimpri-Chinchwad', 'Navi Mumbai']);
