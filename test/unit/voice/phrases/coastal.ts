import { createMenu, parsePhrases } from "./phrase-table";

export const dishes = createMenu(
  `Pav Bhaji, Cheese Pav Bhaji, Vada Pav, Misal Pav, Pani Puri, Sev Puri, Dahi Puri, Bhelpuri, Ragda Pattice,
  Aloo Tikki Chaat, Sabudana Khichdi, Kanda Poha, Khaman Dhokla, Methi Thepla, Hara Bhara Kabab, Chicken Lollipop,
  Crispy Corn, Baby Corn Manchurian, Honey Chilli Potato, American Chopsuey, Chicken Manchow Soup, Tomato Soup,
  Surmai Fry, Pomfret Tawa Fry, Prawns Koliwada, Goan Fish Curry, Chicken Xacuti, Mutton Kolhapuri, Veg Kolhapuri,
  Egg Bhurji, Baingan Bharta, Navratan Korma, Hyderabadi Mutton Dum Biryani, Kashmiri Pulao, Rumali Roti, Chapati,
  Amritsari Kulcha, Masala Papad, Chicken Kathi Roll, Shrikhand, Jalebi, Kesar Pista Kulfi, Royal Falooda,
  Caramel Custard, Sol Kadhi, Masala Chaas, Watermelon Juice, Strawberry Shake, Kingfisher Premium, Sprite, Tea`,
);

export const phrases = parsePhrases(`
  two pao bhaji one cheese pav baji => 2 Pav Bhaji; 1 Cheese Pav Bhaji
  char wada paav aur do tea => 4 Vada Pav; 2 Tea
  vadapav 5 => 5 Vada Pav
  missal pav to => 2 Misal Pav
  panipuri do plate sev poori ek plate => 2 Pani Puri; 1 Sev Puri
  bhel puri and dahi puri => 1 Bhelpuri; 1 Dahi Puri
  ragda patties => 1 Ragda Pattice
  alu tikki chat => 1 Aloo Tikki Chaat
  sabudana khichadi teen => 3 Sabudana Khichdi
  sabu dana kichdi => 1 Sabudana Khichdi
  two poha => 2 Kanda Poha
  ek plate dhokla dena => 1 Khaman Dhokla
  six methi theplas => 6 Methi Thepla
  harabhara kebabs => 1 Hara Bhara Kabab
  chicken lolly pop for => 4 Chicken Lollipop
  for starters we will have crispy corn and chicken lollypop => 1 Crispy Corn; 1 Chicken Lollipop
  babycorn manchoorian => 1 Baby Corn Manchurian
  honey chilly potatoes => 1 Honey Chilli Potato
  american chop suey => 1 American Chopsuey
  chicken man chow soup to tomato soup => 1 Chicken Manchow Soup; 2 Tomato Soup
  tomato soup one by two => 1 Tomato Soup
  one by two tomato soup => 1 Tomato Soup
  surmai fry pomfret tava fry => 1 Surmai Fry; 1 Pomfret Tawa Fry
  prawn kolivada => 1 Prawns Koliwada
  goa fish curry and four chapatis => 1 Goan Fish Curry; 4 Chapati
  mutton kolapuri very spicy ate chappathi => 1 Mutton Kolhapuri; 8 Chapati
  wedge kolhapuri => 1 Veg Kolhapuri
  egg burji without onions and tomatoes => 1 Egg Bhurji
  baigan ka bharta => 1 Baingan Bharta
  navaratna kurma => 1 Navratan Korma
  two mutton biryanis => 2 Hyderabadi Mutton Dum Biryani
  hydrabadi mutton dum biriyani => 1 Hyderabadi Mutton Dum Biryani
  kashmiri pulav 1 roomali roti 6 masala pappad 2 => 1 Kashmiri Pulao; 6 Rumali Roti; 2 Masala Papad
  the gentleman would prefer an amritsari kulcha => 1 Amritsari Kulcha
  three chicken kati rolls to take away => 3 Chicken Kathi Roll
  srikand and jilebi => 1 Shrikhand; 1 Jalebi
  royal faluda as well as a kesar pista kulfi => 1 Royal Falooda; 1 Kesar Pista Kulfi
  solkadi 2 masala chhaas 3 => 2 Sol Kadhi; 3 Masala Chaas
  water melon juice no sugar no ice => 1 Watermelon Juice
  three king fisher premium nicely chilled => 3 Kingfisher Premium
  two teas and two sprites that's all => 2 Tea; 2 Sprite
  jalebi and tea two each => 2 Jalebi; 2 Tea
  two sorry three sprite => 3 Sprite
  yeah hi so we're gonna need 10 chapati over here => 10 Chapati
  दो पाव भाजी और तीन वड़ा पाव => 2 Pav Bhaji; 3 Vada Pav
  एक प्लेट पानी पूरी एक भेल पूरी => 1 Pani Puri; 1 Bhelpuri
  साबूदाना खिचड़ी => 1 Sabudana Khichdi
  हरा भरा कबाब और चिकन लॉलीपॉप => 1 Hara Bhara Kabab; 1 Chicken Lollipop
  क्रिस्पी कॉर्न बेबी कॉर्न मंचूरियन => 1 Crispy Corn; 1 Baby Corn Manchurian
  हनी चिली पोटैटो => 1 Honey Chilli Potato
  दो टोमेटो सूप => 2 Tomato Soup
  बैंगन भरता और आठ चपातियां => 1 Baingan Bharta; 8 Chapati
  कश्मीरी पुलाव अमृतसरी कुलचा => 1 Kashmiri Pulao; 1 Amritsari Kulcha
  कैरेमल कस्टर्ड => 1 Caramel Custard
  वाटरमेलन जूस और स्ट्रॉबेरी शेक => 1 Watermelon Juice; 1 Strawberry Shake
  दो स्प्राइट एक मसाला छाछ => 2 Sprite; 1 Masala Chaas
  रॉयल फालूदा चाहिए था => 1 Royal Falooda
  chicken kolhapuri =>
  paneer bhurji =>
  chicken biryani =>
  paneer kathi roll =>
  veg manchow soup =>
  masala puri =>
  keema pav =>
  green tea =>
  ice tea =>
  mango kulfi =>
  pav bhaji dosa =>
  jalebi rabdi =>
  strawberry cake and a sprite => 1 Sprite
`);
