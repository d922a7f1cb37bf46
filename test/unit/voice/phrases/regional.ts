import { createMenu, parsePhrases } from "./phrase-table";

export const dishes = createMenu(
  `Kosha Mangsho, Luchi, Aloo Posto, Mishti Doi, Rasgulla, Sandesh, Egg Roll, Double Egg Roll, Litti Chokha,
  Dal Baati Churma, Gatte ki Sabzi, Laal Maas, Pyaaz Kachori, Sarson da Saag, Makki di Roti, Rajma Chawal,
  Kadhi Chawal, Aloo Paratha, Gobi Paratha, Shahi Paneer, Shahi Tukda, Shami Kebab, Galouti Kebab, Chicken Malai Tikka,
  Chicken Tikka, Fish Tikka, Bhindi Masala, Chana Masala, Mushroom Masala, Mix Veg, Dal Fry, Egg Curry, Chicken Curry,
  Plain Rice, Roti, Butter Roti, Boondi Raita, Papad, Thukpa, Veg Chowmein, Chicken Nuggets, Onion Rings,
  Blueberry Muffin, Red Velvet Cake, Butterscotch Ice Cream, Kheer, Thandai, Aam Panna, Nimbu Pani, Lassi,
  Mango Lassi, Espresso, Americano, Coffee, Pepsi, Red Bull`,
);

export const phrases = parsePhrases(`
  one kosha mangso and six luchis => 1 Kosha Mangsho; 6 Luchi
  alu posto plain rice misti doi => 1 Aloo Posto; 1 Plain Rice; 1 Mishti Doi
  char rasgulle => 4 Rasgulla
  ras gulla 4 sondesh 2 => 4 Rasgulla; 2 Sandesh
  two double egg rolls and an eggroll => 2 Double Egg Roll; 1 Egg Roll
  liti choka do plate => 2 Litti Chokha
  daal bati choorma => 1 Dal Baati Churma
  gatte ki sabji aur paanch roti => 1 Gatte ki Sabzi; 5 Roti
  lal mass with for butter rotis => 1 Laal Maas; 4 Butter Roti
  teen pyaj ki kachodi => 3 Pyaaz Kachori
  ek sarson ka saag do makki ki roti => 1 Sarson da Saag; 2 Makki di Roti
  rajmah chaval to kadi chawal => 1 Rajma Chawal; 2 Kadhi Chawal
  do aloo ke parathe ek gobhi paratha => 2 Aloo Paratha; 1 Gobi Paratha
  aloo paratha with butter and a lassi => 1 Aloo Paratha; 1 Lassi
  sahi panir and shahi tukra => 1 Shahi Paneer; 1 Shahi Tukda
  shammi kabab 2 galawati kabab 1 => 2 Shami Kebab; 1 Galouti Kebab
  chicken malai tikka chicken tikka fish tikka => 1 Chicken Malai Tikka; 1 Chicken Tikka; 1 Fish Tikka
  malai chicken tikka => 1 Chicken Malai Tikka
  bindi masala less oil channa masala => 1 Bhindi Masala; 1 Chana Masala
  mashroom masala => 1 Mushroom Masala
  mixed vegetables and dhal fry => 1 Mix Veg; 1 Dal Fry
  ek egg curry ek chicken kari => 1 Egg Curry; 1 Chicken Curry
  10 roti 5 butter roti 2 rice => 10 Roti; 5 Butter Roti; 2 Plain Rice
  roti 10 butter roti 5 => 10 Roti; 5 Butter Roti
  bundi rayta and three papads => 1 Boondi Raita; 3 Papad
  veg chow mein => 1 Veg Chowmein
  kindly arrange two thukpa whenever possible => 2 Thukpa
  they also want chicken nugget and onion ring => 1 Chicken Nuggets; 1 Onion Rings
  three blue berry muffins => 3 Blueberry Muffin
  a slice of red velvet cake and a redbull => 1 Red Velvet Cake; 1 Red Bull
  two scoops of butter scotch ice cream => 2 Butterscotch Ice Cream
  do khir => 2 Kheer
  thandai teen glass => 3 Thandai
  am panna and nimboo paani => 1 Aam Panna; 1 Nimbu Pani
  too lassies one mango lassie => 2 Lassi; 1 Mango Lassi
  an expresso and to americanos => 1 Espresso; 2 Americano
  Two coffees, one Pepsi, please. => 2 Coffee; 1 Pepsi
  uh give me uh three pepsis and uh one kheer => 3 Pepsi; 1 Kheer
  चार रसगुल्ले और दो संदेश => 4 Rasgulla; 2 Sandesh
  दाल बाटी चूरमा => 1 Dal Baati Churma
  दो राजमा चावल एक कढ़ी चावल => 2 Rajma Chawal; 1 Kadhi Chawal
  शाही पनीर और छह रोटियाँ => 1 Shahi Paneer; 6 Roti
  मिक्स वेज दाल फ्राई प्लेन राइस => 1 Mix Veg; 1 Dal Fry; 1 Plain Rice
  एक मशरूम मसाला => 1 Mushroom Masala
  वेज चाउमीन दो => 2 Veg Chowmein
  चिकन नगेट्स => 1 Chicken Nuggets
  ब्लूबेरी मफिन => 1 Blueberry Muffin
  रेड वेलवेट केक => 1 Red Velvet Cake
  बटरस्कॉच आइसक्रीम => 1 Butterscotch Ice Cream
  तीन पेप्सी एक मैंगो लस्सी => 3 Pepsi; 1 Mango Lassi
  डबल एग रोल => 1 Double Egg Roll
  chicken tikka masala =>
  paneer tikka =>
  chicken roll =>
  mutton curry =>
  fried rice =>
  missi roti =>
  rose lassi =>
  irish coffee =>
  masala papad =>
  paneer paratha =>
  red wine =>
  kheera =>
  one sushi two pepsi => 2 Pepsi
`);
