export const meals = [
  {
    title: 'Building a balanced meal',
    introduces: ['eat', 'meal', 'food'],
    topics: 'healthy healthier eat food diet nutrition plate lunch dinner carbs portion',
    body: `You can build a good meal by eye:

- **Half the plate:** vegetables or fruit
- **A quarter:** beans, fish, eggs, tofu or meat
- **A quarter:** whole grains or potatoes
- A little oil, nuts or seeds

That could be a lentil curry with rice and spinach, or an omelette with toast and tomatoes. The pattern over a week matters more than any single meal, and there is room in it for food you simply enjoy.`,
    habit: { name: 'One balanced meal', icon: '🍽️' },
  },
  {
    title: 'Breakfast ideas',
    topics: 'breakfast oats oatmeal porridge smoothie eggs quick healthy',
    body: `A breakfast with some protein and some fibre tends to last until lunch. Each of these takes five minutes:

- **Overnight oats** with yoghurt and berries
- **Eggs on wholegrain toast** with tomatoes
- **Peanut butter and banana** on toast
- **A smoothie** of milk or soya drink, oats and frozen fruit

If mornings are rushed, make it the night before. If you are not hungry early, take it with you.`,
    habit: { name: 'Eat breakfast', icon: '🥣' },
  },
  {
    title: 'Planning and prepping meals',
    topics: 'mealprep plan cook batch grocery shopping budget cheap recipe leftovers busy dinner lunch quick',
    body: `Plan three dinners, not seven, and let leftovers cover the rest.

1. Choose meals that share ingredients, and shop from a list.
2. **Cook parts once:** a pot of grains, a tray of vegetables, a pan of beans or chicken.
3. Mix them into bowls, wraps or soup, with a different sauce each time.

Chill food promptly, and freeze what you will not eat in two or three days (rice within one). Frozen vegetables and tinned beans are cheap and count just the same.`,
    habit: { name: 'Plan the week’s meals', icon: '📝', days: [0] },
  },
  {
    title: 'Drinking enough water',
    topics: 'hydration hydrate drink fluid glasses bottle',
    body: `European guidance puts total water for adults at about **2 litres a day for women and 2.5 for men**. That includes the water in food, and tea, coffee and milk count too. You need more in the heat and when you exercise.

- Have a glass when you get up and with each meal.
- Keep a bottle where you can see it.
- Add lemon or mint if plain water bores you.

Spread it over the day. If a doctor has given you a fluid limit, follow that.`,
    habit: { name: 'Hydration', icon: '💧', targetPerDay: 8 },
  },
  {
    title: 'Eating more fruit and vegetables',
    topics: 'fruit vegetable veg veggies greens fibre fiber salad',
    body: `The World Health Organization suggests at least **400 g of fruit and vegetables a day**, which is about five handfuls.

- Add fruit to breakfast.
- Stir frozen peas or spinach into whatever you are cooking.
- Keep something washed and ready at eye level.
- Roast the vegetables that you dislike boiled.

Fresh, frozen and tinned all count. With beans and whole grains they bring most of your fibre, which is best increased gradually.`,
    habit: { name: 'Fruit and vegetables', icon: '🥦', targetPerDay: 5 },
  },
  {
    title: 'Protein from everyday food',
    topics: 'protein sources vegetarian vegan plant tofu beans meat',
    body: `The simplest approach is to include **one protein food in each meal**, about the size of your palm.

- **From plants:** lentils, beans, chickpeas, tofu, tempeh, nuts and seeds
- **From animals:** eggs, yoghurt, cheese, fish, poultry and meat

Breakfast is the meal that most often goes without. A varied vegetarian diet covers protein well, and you need not combine particular foods in one meal. A dietitian can tailor this to you.`,
  },
  {
    title: 'Snacks, sugar and salt',
    topics: 'snack craving sweets dessert junk soda sodium chocolate healthy',
    body: `A snack lasts longer when it pairs two things: an apple with nuts, carrots with hummus, or yoghurt with berries.

The World Health Organization suggests keeping added and other free sugars under a tenth of what you eat, and salt under about a teaspoon a day. Sweet drinks and packaged food supply much of both, so **swapping one drink** is a good first step.

Regular meals make cravings quieter. When you do want a treat, sit down and enjoy it.`,
    habit: { name: 'Fruit as a snack', icon: '🍎' },
  },
  {
    title: 'Eating around a workout',
    topics: 'eat food before after preworkout postworkout fuel refuel exercise run training',
    body: `For an everyday session of under an hour, normal meals are all you need.

- **Two or three hours before:** an ordinary meal.
- **Within the hour before:** something light if you are hungry, such as a banana or toast.
- **During:** water, as thirst tells you.
- **Afterwards:** a meal with carbohydrate and protein, such as rice with beans or eggs on toast.

Stomachs differ, so try anything new on an easy day.`,
  },
  {
    title: 'About weight loss',
    topics: 'weightloss slim',
    body: `I don’t set weight or calorie targets, because what is healthy depends on you. A doctor or dietitian can help with that.

These habits are good for most people, whatever the scales say:

- **Regular meals**, with plenty of vegetables and some protein
- **Water** in place of sweet drinks
- **Movement that you enjoy**, on most days
- **Enough sleep**, which steadies appetite

If thinking about food or weight is getting you down, that is worth telling a professional too.`,
  },
];
