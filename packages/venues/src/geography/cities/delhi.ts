import type { CitySheet } from '../city-sheet';

export const DELHI: CitySheet = {
  otherNames: ['New Delhi', 'Dilli', 'दिल्ली'],
  outline: `
    28.5500 76.8459, 28.5437 76.8644, 28.5203 76.8871, 28.5056 76.8805, 28.5014 76.8854,
    28.5138 76.9069, 28.5053 76.9528, 28.5213 76.9784, 28.5136 76.9909, 28.5197 76.9968,
    28.5147 77.0101, 28.5211 77.0170, 28.5335 77.0017, 28.5405 77.0135, 28.5252 77.0434,
    28.5231 77.0446, 28.5209 77.0485, 28.5166 77.0462, 28.5128 77.0575, 28.5119 77.0672,
    28.5203 77.0723, 28.5187 77.0750, 28.5180 77.0804, 28.5114 77.0987, 28.5071 77.0958,
    28.5049 77.0977, 28.4951 77.1195, 28.4870 77.1177, 28.4816 77.1151, 28.4735 77.1142,
    28.4732 77.1125, 28.4627 77.1200, 28.4428 77.1277, 28.4293 77.1615, 28.4046 77.1741,
    28.4104 77.1784, 28.4134 77.2215, 28.4354 77.2455, 28.4498 77.2461, 28.4563 77.2316,
    28.4701 77.2349, 28.4974 77.2909, 28.4947 77.3007, 28.4903 77.3006, 28.4840 77.3148,
    28.4905 77.3266, 28.5166 77.3453, 28.5563 77.2998, 28.5762 77.2929, 28.5815 77.2948,
    28.5893 77.3089, 28.5965 77.3134, 28.5982 77.3259, 28.6051 77.3412, 28.6236 77.3404,
    28.6377 77.3168, 28.6501 77.3220, 28.6626 77.3201, 28.6779 77.3252, 28.6816 77.3330,
    28.6987 77.3237, 28.7088 77.3254, 28.7132 77.3311, 28.7118 77.3044, 28.7098 77.2990,
    28.7037 77.2969, 28.7064 77.2913, 28.7144 77.2863, 28.7227 77.2909, 28.7356 77.2757,
    28.7385 77.2558, 28.7526 77.2587, 28.7592 77.2381, 28.7750 77.2329, 28.7792 77.2210,
    28.7846 77.2280, 28.7867 77.2073, 28.7970 77.2000, 28.8136 77.2021, 28.8108 77.2187,
    28.8223 77.2237, 28.8558 77.2142, 28.8585 77.1752, 28.8368 77.1580, 28.8381 77.1453,
    28.8617 77.1402, 28.8580 77.1219, 28.8834 77.0826, 28.8672 77.0747, 28.8680 77.0583,
    28.8318 77.0402, 28.8396 76.9944, 28.8215 76.9803, 28.8277 76.9658, 28.8149 76.9617,
    28.8161 76.9492, 28.7987 76.9419, 28.7903 76.9540, 28.7798 76.9483, 28.7677 76.9557,
    28.7539 76.9444, 28.7428 76.9588, 28.7299 76.9598, 28.7125 76.9481, 28.6992 76.9680,
    28.6696 76.9545, 28.6702 76.9374, 28.6496 76.9245, 28.6331 76.9444, 28.6272 76.9424,
    28.6184 76.9353, 28.6315 76.9191, 28.6236 76.9065, 28.6318 76.8894, 28.5855 76.8646,
    28.5825 76.8394
  `,
  mainAreas: `
    Connaught Place, CP, Rajiv Chowk, Janpath, Barakhamba | 28.631 77.220, 28.627 77.220, 28.634 77.224
    Hauz Khas, HKV, Hauz Khas Village | 28.549 77.201, 28.554 77.194, 28.552 77.204
    Khan Market | 28.600 77.227, 28.596 77.231
    Saket, Select Citywalk, Champa Gali, Saidulajab | 28.524 77.214, 28.528 77.219, 28.517 77.203, 28.523 77.223
    Greater Kailash 1, GK 1, GK, Kailash Colony | 28.551 77.237, 28.553 77.243
    Greater Kailash 2, GK 2 | 28.534 77.243
    Vasant Kunj | 28.529 77.154, 28.543 77.160, 28.519 77.167
    Aerocity, Worldmark, Mahipalpur, IGI Airport | 28.551 77.122, 28.544 77.126, 28.555 77.086
    Rajouri Garden, Rajouri | 28.645 77.124, 28.652 77.122, 28.647 77.112
    Paharganj | 28.641 77.214, 28.643 77.211
    North Campus, Hudson Lane, GTB Nagar, Kamla Nagar | 28.696 77.206, 28.681 77.204, 28.687 77.204
    Defence Colony, Def Col | 28.571 77.233
    Dwarka | 28.601 77.043, 28.591 77.058, 28.577 77.044, 28.564 77.065, 28.584 77.072
  `,
  otherAreas: `
    Majnu Ka Tilla, MKT, Majnu Ka Tila | 28.699 77.226
    Mehrauli, Qutub Minar, Lado Sarai | 28.522 77.178, 28.525 77.192
    Shahpur Jat | 28.548 77.214
    Green Park, Yusuf Sarai | 28.556 77.204, 28.561 77.204, 28.557 77.213
    Safdarjung Enclave, Humayunpur | 28.564 77.195, 28.562 77.194, 28.568 77.187
    SDA, Safdarjung Development Area, IIT Delhi | 28.546 77.197, 28.542 77.186
    Malviya Nagar, Khirki | 28.534 77.212, 28.537 77.198, 28.540 77.219
    Panchsheel Park, Chirag Delhi | 28.543 77.214, 28.544 77.229
    South Extension, South Ex, Andrews Ganj | 28.571 77.220, 28.567 77.220, 28.565 77.228
    Lajpat Nagar, Amar Colony | 28.570 77.243, 28.562 77.241, 28.562 77.243
    East of Kailash | 28.558 77.251
    Nehru Place | 28.550 77.253
    Kalkaji, Govindpuri | 28.547 77.259, 28.535 77.264
    CR Park, Chittaranjan Park, Alaknanda | 28.538 77.249, 28.529 77.252
    New Friends Colony, NFC | 28.567 77.270, 28.567 77.262, 28.572 77.264
    Jamia Nagar, Batla House | 28.566 77.286, 28.561 77.283
    Okhla | 28.524 77.280, 28.552 77.269
    Jasola, Sarita Vihar | 28.541 77.293, 28.533 77.294
    Badarpur | 28.494 77.307
    Tughlakabad, Sangam Vihar | 28.513 77.267, 28.499 77.242
    Sainik Farms, Khanpur, Neb Sarai | 28.507 77.219, 28.513 77.232, 28.506 77.201
    Chhatarpur, Chattarpur, Dhan Mill | 28.497 77.181, 28.457 77.183
    Ghitorni, Sultanpur | 28.493 77.142
    Vasant Vihar, Basant Lok | 28.561 77.161
    Munirka, JNU | 28.555 77.171, 28.548 77.181
    RK Puram, Ramakrishna Puram | 28.566 77.175
    Satya Niketan, South Campus, Moti Bagh | 28.588 77.169, 28.583 77.170
    Chanakyapuri, Malcha Marg | 28.595 77.189
    Sarojini Nagar, INA | 28.574 77.196, 28.572 77.213
    Lodhi Colony, Lodhi Road, Meherchand Market, Jor Bagh | 28.584 77.224, 28.588 77.216, 28.595 77.226
    Nizamuddin, Jangpura, Sunder Nagar | 28.591 77.242, 28.602 77.242
    India Gate, Pandara Road, Central Secretariat | 28.607 77.229, 28.614 77.204
    Mandi House, Bengali Market, ITO | 28.627 77.233, 28.627 77.245
    Gole Market | 28.633 77.205
    Old Delhi, Chandni Chowk, Daryaganj, Jama Masjid | 28.656 77.232, 28.646 77.243, 28.650 77.230, 28.660 77.212
    Civil Lines, Kashmere Gate | 28.679 77.223, 28.666 77.229
    Karol Bagh | 28.653 77.189, 28.648 77.202
    Rajendra Nagar, Rajinder Nagar, Rajendra Place | 28.640 77.183, 28.635 77.179
    Patel Nagar | 28.647 77.172, 28.652 77.165
    Naraina | 28.628 77.140, 28.629 77.147
    Kirti Nagar, Moti Nagar | 28.653 77.142, 28.661 77.139
    Punjabi Bagh, Club Road | 28.670 77.142
    Paschim Vihar | 28.670 77.096, 28.676 77.091
    Tilak Nagar, Subhash Nagar, Hari Nagar | 28.640 77.093, 28.630 77.112, 28.636 77.115
    Janakpuri | 28.622 77.087
    Vikaspuri | 28.639 77.073
    Uttam Nagar, Nawada | 28.614 77.068, 28.625 77.035, 28.630 77.037
    Palam, Sagarpur | 28.592 77.083, 28.605 77.100
    Delhi Cantt, Delhi Cantonment, Dhaula Kuan | 28.598 77.123
    Kapashera, Bijwasan, Rajokri | 28.527 77.082, 28.532 77.060, 28.513 77.111
    Najafgarh | 28.612 76.982, 28.562 77.004, 28.590 76.921
    Nangloi, Mundka | 28.679 77.067, 28.679 77.031
    Kanjhawala | 28.736 77.004
    Bawana | 28.800 77.033
    Narela | 28.843 77.092
    Alipur | 28.796 77.136
    Rohini | 28.716 77.117, 28.702 77.108, 28.737 77.125, 28.750 77.080
    Pitampura, Netaji Subhash Place, NSP | 28.700 77.130, 28.701 77.166
    Shalimar Bagh | 28.722 77.157, 28.722 77.146
    Ashok Vihar, Keshav Puram | 28.691 77.168, 28.696 77.176, 28.686 77.158
    Shastri Nagar, Inderlok | 28.673 77.166, 28.668 77.190
    Model Town, Azadpur | 28.707 77.189, 28.707 77.176, 28.701 77.188
    Mukherjee Nagar | 28.713 77.215
    Jahangirpuri, Badli | 28.729 77.171, 28.734 77.144
    Burari | 28.792 77.162, 28.735 77.200
    Yamuna Vihar, Bhajanpura, Karawal Nagar | 28.700 77.273, 28.731 77.275
    Shahdara, Seelampur | 28.677 77.290, 28.671 77.264
    Dilshad Garden | 28.681 77.322
    Vivek Vihar | 28.669 77.312
    Anand Vihar, Karkardooma | 28.641 77.313, 28.650 77.303
    Krishna Nagar, Geeta Colony | 28.650 77.276, 28.654 77.277
    Laxmi Nagar, Shakarpur | 28.639 77.286, 28.629 77.281
    Preet Vihar | 28.638 77.294
    Patparganj, IP Extension | 28.612 77.290, 28.629 77.304
    Mayur Vihar, Vasundhara Enclave | 28.603 77.293, 28.617 77.300, 28.608 77.335, 28.601 77.319
  `,
};
