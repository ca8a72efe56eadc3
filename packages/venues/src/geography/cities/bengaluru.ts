import type { CitySheet } from '../city-sheet';

export const BENGALURU: CitySheet = {
  otherNames: ['Bangalore', 'Bengalooru', 'ಬೆಂಗಳೂರು'],
  outline: `
    12.9049 77.4579, 12.9094 77.4642, 12.9279 77.4718, 12.9332 77.4813, 12.9398 77.4713,
    12.9756 77.4728, 12.9867 77.4664, 13.0026 77.4732, 13.0076 77.4709, 13.0200 77.4764,
    13.0496 77.4783, 13.0493 77.4899, 13.0751 77.4918, 13.0800 77.5069, 13.0775 77.5157,
    13.0833 77.5214, 13.0947 77.5226, 13.0925 77.5381, 13.1031 77.5433, 13.1031 77.5557,
    13.1434 77.5737, 13.1443 77.5809, 13.1354 77.5870, 13.1350 77.6127, 13.1274 77.6320,
    13.1083 77.6403, 13.1054 77.6522, 13.0901 77.6466, 13.0855 77.6489, 13.0833 77.6563,
    13.0697 77.6617, 13.0642 77.6806, 13.0365 77.6862, 13.0293 77.6954, 13.0279 77.7088,
    13.0361 77.7218, 13.0332 77.7267, 13.0129 77.7323, 13.0095 77.7432, 13.0147 77.7483,
    13.0058 77.7658, 13.0166 77.7702, 13.0139 77.7760, 12.9815 77.7781, 12.9666 77.7861,
    12.9640 77.7737, 12.9568 77.7669, 12.9275 77.7664, 12.9235 77.7543, 12.9118 77.7455,
    12.9116 77.7304, 12.9047 77.7268, 12.9059 77.7112, 12.9001 77.7073, 12.8997 77.6847,
    12.8906 77.6754, 12.8671 77.6745, 12.8502 77.6506, 12.8490 77.6419, 12.8600 77.6406,
    12.8608 77.6365, 12.8552 77.6299, 12.8555 77.6189, 12.8442 77.6100, 12.8458 77.5974,
    12.8335 77.5932, 12.8315 77.5871, 12.8363 77.5785, 12.8371 77.5619, 12.8459 77.5507,
    12.8378 77.5339, 12.8380 77.5229, 12.8653 77.5168, 12.8737 77.5036, 12.8700 77.4836,
    12.8795 77.4729, 12.8911 77.4769, 12.8929 77.4724, 12.8867 77.4673, 12.8973 77.4584
  `,
  mainAreas: `
    Indiranagar, Indira Nagar, 100 Feet Road, HAL 2nd Stage | 12.973 77.640, 12.979 77.639, 12.977 77.639, 12.969 77.644, 12.967 77.640, 12.984 77.642, 12.980 77.637, 12.974 77.637, 12.979 77.644, 12.971 77.647
    Koramangala, Kormangala | 12.936 77.624, 12.928 77.633, 12.928 77.625, 12.933 77.629, 12.935 77.619, 12.937 77.613, 12.941 77.617, 12.934 77.611
    MG Road, Church Street, Brigade Road, Residency Road, Ashok Nagar | 12.975 77.604, 12.971 77.607, 12.973 77.616, 12.967 77.609
    Lavelle Road, UB City, Vittal Mallya Road, St Marks Road | 12.971 77.598, 12.969 77.600
    HSR Layout, HSR | 12.912 77.638, 12.912 77.648, 12.908 77.651, 12.913 77.644, 12.900 77.653
    Jayanagar, Jaya Nagar | 12.929 77.582, 12.928 77.595, 12.933 77.575, 12.920 77.584, 12.940 77.585, 12.922 77.593
    JP Nagar, Jayaprakash Nagar | 12.910 77.587, 12.908 77.584, 12.899 77.583, 12.906 77.597, 12.889 77.580
    Whitefield, ITPL, EPIP Zone | 12.970 77.749, 12.979 77.723, 12.978 77.734, 12.967 77.757
    Kalyan Nagar, HRBR Layout | 13.022 77.640, 13.020 77.638
    Malleswaram, Malleshwaram | 13.003 77.570, 13.004 77.575, 13.002 77.569
    New BEL Road, RMV 2nd Stage, Dollars Colony | 13.036 77.569, 13.030 77.571
    Bellandur, Bellanduru, Ecospace | 12.929 77.677, 12.924 77.671, 12.937 77.687
  `,
  otherAreas: `
    Sarjapur Road, Kaikondrahalli, Doddakannalli, Carmelaram | 12.908 77.695, 12.910 77.705, 12.918 77.667, 12.907 77.683
    Haralur, Harlur, Kasavanahalli | 12.905 77.665, 12.898 77.673
    Marathahalli, Marathalli | 12.955 77.700, 12.935 77.708
    Brookefield, AECS Layout, Kundalahalli | 12.965 77.715, 12.955 77.721, 12.961 77.704
    Mahadevapura | 12.994 77.692, 12.993 77.700, 12.993 77.675
    Doddanekundi | 12.972 77.698
    Hoodi, Hudi | 12.991 77.716
    Kadugodi | 13.001 77.762
    Varthur, Gunjur | 12.940 77.747, 12.921 77.739, 12.937 77.728
    Panathur, Kadubeesanahalli | 12.935 77.704, 12.927 77.700
    KR Puram, Krishnarajapuram | 13.007 77.697, 13.023 77.706, 13.024 77.703
    Ramamurthy Nagar | 13.012 77.677, 13.005 77.670
    Horamavu | 13.027 77.660, 13.034 77.673
    Banaswadi, OMBR Layout | 13.014 77.652, 13.009 77.653
    Kasturi Nagar | 13.001 77.662, 12.995 77.663
    Kammanahalli | 13.015 77.638
    Hennur, Kothanur | 13.036 77.641, 13.058 77.649
    HBR Layout | 13.032 77.628
    Nagawara, Nagavara, Manyata Tech Park | 13.037 77.624
    Thanisandra | 13.061 77.634, 13.058 77.621
    Lingarajapuram | 13.009 77.627, 13.025 77.620
    Frazer Town, Fraser Town, Pulikeshi Nagar | 12.998 77.614, 13.001 77.608
    Cox Town, Cooke Town | 12.999 77.628, 12.999 77.633, 12.993 77.621
    Benson Town, Jayamahal | 13.001 77.598, 12.999 77.607
    Shivajinagar, Commercial Street | 12.986 77.605, 12.982 77.609, 12.980 77.606
    Ulsoor, Halasuru | 12.978 77.625, 12.970 77.628, 12.975 77.628
    Domlur, EGL | 12.960 77.639, 12.962 77.636, 12.957 77.643
    Old Airport Road, Murugeshpalya, HAL | 12.957 77.658, 12.955 77.649, 12.957 77.673
    Jeevan Bhima Nagar, Thippasandra | 12.959 77.650, 12.974 77.653
    CV Raman Nagar, Kaggadasapura | 12.986 77.665, 12.997 77.655, 12.970 77.675
    Ejipura, Viveknagar | 12.942 77.628, 12.952 77.623
    Austin Town, Victoria Layout | 12.961 77.615, 12.958 77.608
    Richmond Town, Langford Town, Richmond Road | 12.964 77.602, 12.958 77.604
    Shanti Nagar, Shanthinagar | 12.956 77.592
    Wilson Garden, Lakkasandra | 12.949 77.597, 12.944 77.608
    Adugodi | 12.936 77.617
    BTM Layout, BTM | 12.914 77.610, 12.914 77.619, 12.921 77.603
    Madiwala, Madivala, SG Palya | 12.926 77.613, 12.932 77.606
    Bommanahalli, Hongasandra | 12.902 77.622, 12.898 77.627, 12.911 77.624
    Kudlu, Singasandra, Hosa Road | 12.889 77.656, 12.895 77.640, 12.873 77.664
    Electronic City, E-City | 12.859 77.661, 12.853 77.656, 12.853 77.668
    Begur, Akshaya Nagar | 12.878 77.621, 12.874 77.612
    Bannerghatta Road, Arekere, Hulimavu, Bilekahalli | 12.886 77.606, 12.876 77.602, 12.899 77.610, 12.855 77.585
    Kanakapura Road, Konanakunte, Anjanapura | 12.879 77.570, 12.870 77.536, 12.858 77.564, 12.898 77.570
    Kumaraswamy Layout | 12.908 77.564
    Uttarahalli | 12.906 77.545, 12.897 77.534
    Banashankari, BSK, Padmanabhanagar | 12.928 77.557, 12.931 77.550, 12.916 77.558, 12.913 77.570, 12.926 77.547
    Basavanagudi, Gandhi Bazaar | 12.942 77.576, 12.944 77.561, 12.950 77.580
    Girinagar, Srinagar | 12.939 77.545
    Chamarajpet, Chamrajpet | 12.958 77.563, 12.963 77.553
    Chickpet, KR Market | 12.970 77.576, 12.957 77.585
    Majestic, Gandhinagar | 12.977 77.580, 12.983 77.564
    Seshadripuram, Kumara Park | 12.991 77.578, 12.991 77.564
    Vasanth Nagar, Cunningham Road | 12.992 77.591, 12.986 77.595
    Sadashivanagar, Palace Orchards | 13.011 77.581
    Sanjay Nagar | 13.037 77.581
    RT Nagar, Ganganagar | 13.024 77.596, 13.029 77.604, 13.023 77.589, 13.022 77.604
    Hebbal | 13.033 77.592, 13.050 77.594
    Sahakar Nagar, Sahakara Nagar, Kodigehalli | 13.063 77.586
    Jakkur | 13.079 77.605, 13.060 77.604
    Yelahanka | 13.101 77.596, 13.091 77.588, 13.103 77.627, 13.100 77.569
    Vidyaranyapura | 13.077 77.558
    Jalahalli | 13.045 77.549, 13.064 77.513
    Mathikere | 13.033 77.558
    Yeshwanthpur, Yeswanthpur, Yesvantpur | 13.022 77.553
    Peenya | 13.033 77.527, 13.029 77.513
    Nagasandra, Dasarahalli | 13.042 77.502, 13.045 77.513, 13.057 77.499
    Mahalakshmi Layout, Nandini Layout | 13.011 77.545, 13.016 77.535
    Rajajinagar | 12.988 77.555, 13.003 77.551, 13.007 77.557, 12.983 77.552
    Basaveshwaranagar | 12.994 77.539, 12.987 77.534
    Laggere | 13.012 77.522
    Sunkadakatte, Herohalli | 12.998 77.501, 12.989 77.492, 13.008 77.486
    Vijayanagar, Chandra Layout | 12.966 77.535, 12.950 77.520, 12.972 77.556
    Nagarbhavi, Nagarabhavi | 12.966 77.514, 12.944 77.513, 12.941 77.489, 12.977 77.516
    Mysore Road, Nayandahalli | 12.943 77.521, 12.959 77.543
    RR Nagar, Rajarajeshwari Nagar | 12.928 77.515, 12.910 77.521
    Kengeri | 12.922 77.485, 12.880 77.512
  `,
};
